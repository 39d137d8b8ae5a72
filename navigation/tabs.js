import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import HeaderActions from '../components/collection/header-actions';
import SelectionBar from '../components/collection/selection-bar';
import SelectionHeader from '../components/collection/selection-header';
import Icon from '../components/ui/icon';
import Text from '../components/ui/text';
import { useTranslator } from '../global/language';
import { useIsSelecting } from '../global/selection';
import Collection from '../screens/collection';
import Settings from '../screens/settings';
import BrandHeader from './brand-header';

const Tab = createBottomTabNavigator();
// A phone in landscape has little height to spare.
const MIN_HEIGHT_FOR_TALL_BAR = 500;

function getTabOptions(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={26}
        color={focused ? 'accent' : 'heading'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        size={12}
        weight="medium"
        color={focused ? 'accent' : 'heading'}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </Text>
    ),
  };
}

function CollectionHeader() {
  const isSelecting = useIsSelecting();
  if (isSelecting) return <SelectionHeader />;
  return (
    <BrandHeader>
      <HeaderActions />
    </BrandHeader>
  );
}

function TabBar(props) {
  return useIsSelecting() ? <SelectionBar /> : <BottomTabBar {...props} />;
}

export default function Tabs() {
  const { t } = useTranslator();
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_TALL_BAR;
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        tabBarLabelPosition: isTall ? 'below-icon' : 'beside-icon',
        tabBarIconStyle: { marginHorizontal: 6 },
        tabBarStyle: { height: (isTall ? 60 : 46) + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Collection"
        component={Collection}
        options={{
          ...getTabOptions(t('collection.title'), 'puzzle'),
          header: () => <CollectionHeader />,
        }}
      />
      <Tab.Screen
        name="Settings"
        component={Settings}
        options={{ ...getTabOptions(t('settings.title'), 'cog'), header: () => <BrandHeader /> }}
      />
    </Tab.Navigator>
  );
}
