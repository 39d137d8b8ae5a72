import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../global/theme';
import Tabs from '../navigation/tabs';
import Backup from '../screens/backup';
import Detail from '../screens/detail';
import Editor from '../screens/editor';
import Insights from '../screens/insights';
import Viewer from '../screens/viewer';

const Stack = createNativeStackNavigator();

function toNavigationTheme({ colorScheme, colors }) {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.page,
      card: colors.card,
      border: colors.line,
    },
  };
}

function getRecoveredState({ id, values }) {
  return { routes: [{ name: 'Tabs' }, { name: 'Editor', params: { id, draftValues: values } }] };
}

/** With a recovered editor `draft`, the app starts in that editor. */
export default function Routes({ draft }) {
  const theme = toNavigationTheme(useTheme());
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer
      theme={theme}
      initialState={draft ? getRecoveredState(draft) : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Detail" component={Detail} />
        <Stack.Screen name="Editor" component={Editor} />
        <Stack.Screen
          name="Viewer"
          component={Viewer}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="Backup" component={Backup} />
        <Stack.Screen name="Insights" component={Insights} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
