import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Text} from 'components/Text';
import {colors, typography} from 'theme';

import {styles} from './styles';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10_000;

interface SnackbarAction {
  label: string;
  onPress(): void;
}

interface SnackbarState {
  /** A new key restarts the display timer. */
  key: number;
  isVisible: boolean;
  message?: string;
  action?: SnackbarAction;
}

type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar was called outside SnackbarProvider');
  }
  return showSnackbar;
}

interface Props {
  children: ReactNode;
}

/** Shows one message at a time below the header, clear of the pinned buttons. */
export function SnackbarProvider({children}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [{key, isVisible, message, action}, setState] = useState<SnackbarState>(
    {key: 0, isVisible: false},
  );
  const showSnackbar = useCallback<ShowSnackbar>((newMessage, newAction) => {
    setState(state => ({
      key: state.key + 1,
      isVisible: true,
      message: newMessage,
      action: newAction,
    }));
  }, []);
  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <Snackbar
        key={key}
        visible={isVisible}
        duration={action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
        action={
          action && {
            ...action,
            textColor: colors.bestScoreColor,
            labelStyle: typography.controlLabel,
          }
        }
        onDismiss={() => setState(state => ({...state, isVisible: false}))}
        wrapperStyle={[styles.wrapper, {top: insets.top}]}
        style={styles.snackbar}>
        <Text role="alert" variant="controlLabel">
          {message}
        </Text>
      </Snackbar>
    </SnackbarContext>
  );
}
