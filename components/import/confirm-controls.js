import { useState } from 'react';
import { foldText } from '../../catalog/text';
import { useTranslator } from '../../global/language';
import Button from '../ui/button';
import TextField from '../ui/text-field';

/** The Confirm button. With `requiresWord` it stays disabled until the confirmation word is typed. */
export default function ConfirmControls({ requiresWord, disabled, onConfirm }) {
  const { t } = useTranslator();
  const [typedWord, setTypedWord] = useState('');
  const word = t('backup.replace.word');
  const isWordMissing = requiresWord && foldText(typedWord.trim()) !== foldText(word);
  return (
    <>
      {requiresWord && (
        <TextField
          label={t('backup.replace.prompt', { word })}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typedWord}
          onChangeText={setTypedWord}
        />
      )}
      <Button
        label={t('backup.preview.confirm')}
        disabled={disabled || isWordMissing}
        onPress={onConfirm}
      />
    </>
  );
}
