import { useNavigation } from '@react-navigation/native';
import { resetBrowsing } from '../../global/browsing';

/** Returns a function that goes back to the collection with only the given filters applied. */
export function useOpenCollection() {
  const navigation = useNavigation();
  return function openCollection(filters) {
    resetBrowsing(filters);
    navigation.popTo('Tabs', { screen: 'Collection' });
  };
}
