import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { resetBrowsing } from '../../global/browsing';
import { useTranslator } from '../../global/language';
import Button from '../ui/button';
import EmptyState from '../ui/empty-state';
import ShelfIllustration from './shelf-illustration';

export default function EmptyCollection() {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  // A search from before the last deletion would hide the next puzzle that is added.
  useEffect(() => resetBrowsing(), []);
  return (
    <EmptyState
      illustration={<ShelfIllustration height={height / 4} />}
      title={t('collection.empty.title')}
      message={t('collection.empty.message')}
    >
      <Button
        icon="plus"
        label={t('actions.addPuzzle')}
        onPress={() => navigation.navigate('Editor')}
      />
      <Button
        variant="outline"
        icon="tray-arrow-down"
        label={t('actions.importCsv')}
        onPress={() => navigation.navigate('Backup', { task: 'import' })}
      />
    </EmptyState>
  );
}
