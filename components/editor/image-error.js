import { useTranslator } from '../../global/language';
import Button from '../ui/button';
import Notice from '../ui/notice';

export default function ImageError({ error, onOpenSettings }) {
  const { t, formatError } = useTranslator();
  if (error.code !== 'permissionDenied') {
    return <Notice tone="error" title={t('image.loadFailed')} message={formatError(error)} />;
  }
  const { source } = error.values;
  return (
    <Notice
      tone="warning"
      title={t(`editor.permission.${source}.title`)}
      message={t(`editor.permission.${source}.message`)}
    >
      <Button
        variant="outline"
        label={t('editor.permission.openSettings')}
        onPress={onOpenSettings}
      />
    </Notice>
  );
}
