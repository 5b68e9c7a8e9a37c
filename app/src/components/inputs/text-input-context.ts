import { createContext, type ElementType } from 'react';
import { TextInput } from 'react-native';

/** A phone's sheet rises above the keyboard only for a text input of its own kind. */
export const TextInputContext = createContext<{ Input: ElementType }>({ Input: TextInput });
