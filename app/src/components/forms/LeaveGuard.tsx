import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from '../modals/ask';

interface Props {
  unsaved: boolean;
  /** A form that is saving leaves the screen of its own accord. */
  isSaving: () => boolean;
}

export function LeaveGuard({ unsaved, isSaving }: Props): null {
  const navigation = useNavigation();

  usePreventRemove(unsaved, ({ data }) => {
    if (isSaving()) navigation.dispatch(data.action);
    else void confirmDiscard().then(discard => discard && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return undefined;
    const askFirst = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [unsaved]);

  return null;
}
