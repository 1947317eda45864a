import { useNavigation } from '@react-navigation/native';
import { useStore } from '../../../store/storeContext';
import licenses from '../about/licenses.json';
import { AboutScreenView } from './AboutScreen.view';

export function AboutScreen() {
  const navigation = useNavigation();
  const { appVersion, syncStore, routeEstimator } = useStore().services;
  return (
    <AboutScreenView
      appVersion={appVersion}
      hasSync={syncStore !== null}
      hasRouting={routeEstimator !== null}
      licenses={licenses}
      onBack={navigation.goBack}
    />
  );
}
