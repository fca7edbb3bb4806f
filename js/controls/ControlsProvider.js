import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {PaperProvider, Portal} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {paperTheme} from '../theme/Theme';
import {FeedbackProvider} from './Feedback';
import {Icon} from './Icon';

const paperSettings = {icon: (props) => <Icon {...props} />};

export function ControlsProvider({children}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme} settings={paperSettings}>
            <StatusBar barStyle="dark-content" />
            <FeedbackProvider>
              {/* Sheets get a host of their own, so that they can use feedback and its dialogs open over them. */}
              <Portal.Host>{children}</Portal.Host>
            </FeedbackProvider>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
