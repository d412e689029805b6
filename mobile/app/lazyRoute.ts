import type { PathConfig, ParamListBase, StaticScreenProps } from '@react-navigation/native';
import type { ComponentType } from 'react';

type Route<Params extends Record<string, unknown> | undefined> = {
  title: string;
  /** A path such as `booking/:id`. Params that it does not name travel in the query, as text. */
  link: string | PathConfig<ParamListBase>;
  load: () => ComponentType<StaticScreenProps<Params>>;
};

/** A screen whose code first runs when it is opened. */
export function lazyRoute<Params extends Record<string, unknown> | undefined = undefined>({
  title,
  link,
  load,
}: Route<NoInfer<Params>>) {
  return {
    get screen() {
      return load() as ComponentType<StaticScreenProps<Params>>;
    },
    linking: link,
    options: { title },
  };
}
