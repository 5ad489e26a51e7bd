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

import {styles} from './styles';

const DISPLAY_DURATION_MS = 5000;

type ShowSnackbar = (message: string) => void;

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
  const [snackbar, setSnackbar] = useState({
    key: 0,
    message: '',
    isVisible: false,
  });
  const showSnackbar = useCallback<ShowSnackbar>(message => {
    // A new key restarts the display timer.
    setSnackbar(({key}) => ({key: key + 1, message, isVisible: true}));
  }, []);
  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <Snackbar
        key={snackbar.key}
        visible={snackbar.isVisible}
        duration={DISPLAY_DURATION_MS}
        onDismiss={() =>
          setSnackbar(current => ({...current, isVisible: false}))
        }
        wrapperStyle={[styles.wrapper, {top: insets.top}]}
        style={styles.snackbar}>
        <Text role="alert" variant="controlLabel">
          {snackbar.message}
        </Text>
      </Snackbar>
    </SnackbarContext>
  );
}
