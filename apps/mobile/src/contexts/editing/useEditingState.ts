import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { Keyboard, Platform } from 'react-native';

/** Lets a screen count the inline inputs that are being edited. */
export const SetEditCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Whether an inline input is being edited. */
export function useEditingState(): [boolean, (isEditing: boolean) => void] {
  const setEditCount = useContext(SetEditCountContext);
  const [isEditing, setIsEditing] = useState(false);

  useEffect(() => {
    if (!isEditing) return undefined;
    setEditCount?.(count => count + 1);
    return () => setEditCount?.(count => count - 1);
  }, [isEditing, setEditCount]);

  // Android's Back button hides the keyboard without the blur that ends the edit.
  useEffect(() => {
    if (!isEditing || Platform.OS !== 'android') return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isEditing]);

  return [isEditing, setIsEditing];
}
