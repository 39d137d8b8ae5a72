import { shortenValue } from '../../locales/import-messages';

export function formatColumnName(t, { header }, index) {
  return shortenValue(header) || t('backup.columns.unnamed', { position: index + 1 });
}

export function formatColumnSample({ sample }) {
  return shortenValue(sample ?? '');
}
