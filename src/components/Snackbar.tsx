import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, RADII, SIZES, SPACING } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface Notification {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowSnackbar = (notification: Notification) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) {
    throw new Error('SnackbarContext has no provider');
  }
  return showSnackbar;
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [notification, setNotification] = useState<Notification | null>(null);
  const action = notification?.action;
  useAnnouncement(notification?.message);

  useEffect(() => {
    if (!notification) {
      return;
    }
    const timer = setTimeout(
      () => setNotification(null),
      notification.action ? 10_000 : 4000,
    );
    return () => clearTimeout(timer);
  }, [notification]);

  return (
    <SnackbarContext value={setNotification}>
      {children}
      <View
        role="status"
        aria-live="polite"
        style={[styles.region, { bottom: insets.bottom + SIZES.tabBar }]}
      >
        {notification && (
          <View style={styles.snackbar}>
            <AppText color="surface" style={styles.message}>
              {notification.message}
            </AppText>
            {action && (
              <Touchable
                style={styles.action}
                onPress={() => {
                  setNotification(null);
                  action.onPress();
                }}
              >
                <AppText variant="strong" color="primaryContainer">
                  {action.label}
                </AppText>
              </Touchable>
            )}
          </View>
        )}
      </View>
    </SnackbarContext>
  );
}

const useStyles = defineStyles(palette => ({
  region: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: SIZES.narrowColumn,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.chip,
    backgroundColor: palette.onSurface,
  },
  message: { flex: 1, padding: SPACING.md },
  action: { padding: SPACING.md, borderRadius: RADII.chip },
}));
