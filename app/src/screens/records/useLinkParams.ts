import { useNavigation, useRoute } from '@react-navigation/native';

type Params = Partial<Record<string, string>>;

/** A list's filters live in its link. */
export function useLinkParams(): [Params, (changes: Params) => void] {
  const navigation = useNavigation();
  return [useRoute().params ?? {}, (changes) => navigation.setParams(changes as never)];
}
