import { useNavigation, useRoute } from '@react-navigation/native';

/** The page's query string as `[params, set]`. `choices` lists what a param may be, its default first. */
export function useParams(choices = {}) {
  const navigation = useNavigation();
  const params = { ...useRoute().params };
  for (const [name, allowed] of Object.entries(choices)) {
    if (!allowed.includes(params[name])) params[name] = allowed[0];
  }
  const set = (changes) =>
    navigation.replaceParams(
      Object.fromEntries(Object.entries({ ...params, ...changes }).filter(([, value]) => value)),
    );
  return [params, set];
}
