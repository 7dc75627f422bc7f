import '@expo/metro-runtime';
import './browser/layoutDirection';
import './browser/preview.css';
import './browser/viewport';

import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';

import App from '../App';
import { exposeControls } from './browser/controls';
import { createBrowserServices } from './browser/services';

const services = createBrowserServices();
exposeControls(services);

function PreviewApp() {
  return (
    <View dir={services.layoutDirection.getDirection()} style={styles.preview}>
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});

registerRootComponent(PreviewApp);
