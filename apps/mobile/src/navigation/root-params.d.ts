import type { FeatureParams, StackParams } from './types';

// Types `useNavigation()` and `Link` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends FeatureParams {
      Tabs: StackParams['Tabs'];
    }
  }
}
