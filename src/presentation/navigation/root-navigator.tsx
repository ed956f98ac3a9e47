import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CookScreen } from '../screens/cook/cook-screen';
import { ImportScreen } from '../screens/import/import-screen';
import { OpenedFileListener } from '../screens/import/opened-file-listener';
import { RecipeEditorScreen } from '../screens/recipe-editor/recipe-editor-screen';
import { RecipeListScreen } from '../screens/recipe-list/recipe-list-screen';
import { RecipeViewScreen } from '../screens/recipe-view/recipe-view-screen';
import { SettingsScreen } from '../screens/settings/settings-screen';
import { UpgradeScreen } from '../screens/upgrade/upgrade-screen';
import { COLOURS, type ColourScheme } from '../theme/colours';
import { useColourScheme } from '../theme/theme';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

function createNavigationTheme(scheme: ColourScheme): Theme {
  const { accent, background, text, divider, danger } = COLOURS[scheme];
  return {
    dark: scheme === 'dark',
    colors: { primary: accent, background, card: background, text, border: divider, notification: danger },
    fonts: DefaultTheme.fonts,
  };
}

/** Every route is a card. A native modal would cover the root toast on iOS. */
export function RootNavigator(): ReactNode {
  const scheme = useColourScheme();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={createNavigationTheme(scheme)}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
        <Stack.Screen name="RecipeList" component={RecipeListScreen} />
        <Stack.Screen name="RecipeView" component={RecipeViewScreen} />
        <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Group screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}>
          <Stack.Screen name="Cook" component={CookScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {isReady && <OpenedFileListener />}
    </NavigationContainer>
  );
}
