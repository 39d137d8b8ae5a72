import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../global/language';
import { TOUCH_TARGET } from '../../global/theme';
import Button from '../ui/button';
import Card from '../ui/card';
import TaskProgress from '../ui/task-progress';
import TextField from '../ui/text-field';
import ImageError from './image-error';
import ImagePreview from './image-preview';

function SourceButton(props) {
  return <Button variant="secondary" style={styles.sourceButton} {...props} />;
}

function UrlInput({ form, imageInput: { task, fetchTypedUrl } }) {
  const { t } = useTranslator();
  const isEmpty = form.values.imageUrl.trim() === '';
  return (
    <>
      <TextField
        {...form.getTextFieldProps('imageUrl')}
        autoFocus={isEmpty}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="go"
        placeholder="https://"
        readOnly={task.isRunning}
        onChange={task.clearError}
        onSubmitEditing={fetchTypedUrl}
      />
      {task.isRunning ? (
        <TaskProgress label={t('image.loading')} fraction={task.progress} onCancel={task.cancel} />
      ) : (
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('editor.image.fetch')}
          disabled={isEmpty}
          onPress={fetchTypedUrl}
        />
      )}
    </>
  );
}

export default function ImageSection({ form, imageInput, catalogNumber }) {
  const { t } = useTranslator();
  const { task, pickFrom, removeImage, openSettings } = imageInput;
  const { imageFile, imageUrl } = form.values;
  const [isUrlInputOpen, setIsUrlInputOpen] = useState(imageUrl !== '');
  const disabled = task.isRunning;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.previewColumn}>
          <ImagePreview
            imageFile={imageFile}
            catalogNumber={catalogNumber}
            isLoading={task.isRunning}
          />
          {(imageFile !== null || imageUrl !== '') && (
            <SourceButton
              label={t('editor.image.remove')}
              disabled={disabled}
              onPress={removeImage}
            />
          )}
        </View>
        <View style={styles.sourceColumn}>
          <SourceButton
            icon="image-outline"
            label={t('editor.image.gallery')}
            disabled={disabled}
            onPress={() => pickFrom('gallery')}
          />
          <SourceButton
            icon="camera-outline"
            label={t('editor.image.camera')}
            disabled={disabled}
            onPress={() => pickFrom('camera')}
          />
          <SourceButton
            icon="link-variant"
            label={t('editor.image.url')}
            disabled={disabled}
            onPress={() => setIsUrlInputOpen(true)}
          />
        </View>
      </View>
      {isUrlInputOpen && <UrlInput form={form} imageInput={imageInput} />}
      {task.error && <ImageError error={task.error} onOpenSettings={openSettings} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 10, paddingVertical: 10 },
  row: { flexDirection: 'row', gap: 10 },
  previewColumn: { flexGrow: 3, flexBasis: 96, maxWidth: 200, gap: 8 },
  sourceColumn: { flexGrow: 1, flexShrink: 1, gap: 8 },
  sourceButton: { minHeight: TOUCH_TARGET },
});
