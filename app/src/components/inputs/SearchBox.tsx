import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { TextBox } from './TextBox';

const PAUSE_MS = 250;

interface Props {
  label: string;
  defaultValue?: string;
  /** Called once the typing pauses. */
  onSearch: (text: string) => void;
}

export function SearchBox({ label, defaultValue = '', onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(defaultValue);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function change(next: string): void {
    setText(next);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onSearch(next.trim()), PAUSE_MS);
  }

  return (
    <TextBox
      hideLabel
      icon={Search}
      label={label}
      placeholder={label}
      value={text}
      onChange={change}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text !== '' && (
          <IconButton icon={X} color="muted" label={t('action.clear')} onPress={() => change('')} />
        )
      }
    />
  );
}
