import { useNavigation } from '@react-navigation/native';
import { useTranslator } from '../../global/language';
import HeaderBar from './header-bar';
import IconButton from './icon-button';

/** The header of a stacked screen. `isCancelable` shows Cancel in place of Back. */
export default function BackHeader({ title, isCancelable, children }) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const backButton = (
    <IconButton
      icon={isCancelable ? 'close' : 'arrow-left'}
      label={t(isCancelable ? 'actions.cancel' : 'actions.back')}
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <HeaderBar leading={backButton} title={title}>
      {children}
    </HeaderBar>
  );
}
