import { useTranslator } from '../../global/language';
import { formatImportNote, formatRejection } from '../../locales/import-messages';
import RowMessages from './row-messages';

/** The rejected rows and the notes of `plan`. */
export default function PlanMessages({ plan }) {
  const { t } = useTranslator();
  return (
    <>
      <RowMessages
        title={t('backup.preview.rejected')}
        icon="alert-circle-outline"
        items={plan.rejected}
        formatItem={formatRejection}
      />
      <RowMessages
        title={t('backup.preview.notes')}
        icon="information-outline"
        items={plan.notes}
        formatItem={formatImportNote}
      />
    </>
  );
}
