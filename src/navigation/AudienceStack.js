import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import useReducedMotion from '../hooks/useReducedMotion';
import { palette } from '../styles/theme';
import navigationRef from './navigationRef';
import { SCREENS_BY_AUDIENCE } from './screensByAudience';

const Stack = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.canvas },
};

/** The stack of one audience. A change of audience discards the navigation state. */
const AudienceStack = ({ audience }) => {
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';

  return (
    <NavigationContainer
      key={audience}
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation,
          cardStyle: styles.card,
        }}
      >
        {Object.entries(SCREENS_BY_AUDIENCE[audience]).map(
          ([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export default AudienceStack;
