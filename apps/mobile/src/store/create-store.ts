import { configureStore, type Store } from '@reduxjs/toolkit';
import { listeners } from './listeners';
import { server } from './server';
import { reducer, type Dispatch, type State } from './state';

export const createStore = (): Store<State> & { dispatch: Dispatch } =>
  configureStore({
    reducer,
    middleware: (defaults) =>
      // A call carries its route, whose schemas are not plain data.
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(server.middleware),
    devTools: false,
  });
