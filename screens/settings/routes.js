import LanguageScreen from './LanguageScreen';
import PrivacyScreen from './PrivacyScreen';
import WorkspacePickerScreen from './WorkspacePickerScreen';

export const workspacePickerRoute = { name: 'WorkspacePicker', component: WorkspacePickerScreen };

export const settingsRoutes = [
  workspacePickerRoute,
  { name: 'Language', component: LanguageScreen },
  { name: 'Privacy', component: PrivacyScreen },
];
