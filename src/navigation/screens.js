import { ROUTES } from '../constants/routeNames';
import BackupScreen from '../features/backup/screens/BackupScreen';
import CsvExportScreen from '../features/backup/screens/CsvExportScreen';
import RestoreScreen from '../features/backup/screens/RestoreScreen';
import ProposalDetailScreen from '../features/detail/screens/ProposalDetailScreen';
import SignatureScreen from '../features/detail/screens/SignatureScreen';
import HistoryScreen from '../features/history/screens/HistoryScreen';
import InsightsScreen from '../features/insights/screens/InsightsScreen';
import SavedClientsScreen from '../features/library/screens/SavedClientsScreen';
import SavedLineItemsScreen from '../features/library/screens/SavedLineItemsScreen';
import TemplatesScreen from '../features/library/screens/TemplatesScreen';
import PaywallScreen from '../features/premium/screens/PaywallScreen';
import PrivacyPolicyScreen from '../features/premium/screens/PrivacyPolicyScreen';
import TermsOfUseScreen from '../features/premium/screens/TermsOfUseScreen';
import PdfPreviewScreen from '../features/preview/screens/PdfPreviewScreen';
import ProfileEditScreen from '../features/profiles/screens/ProfileEditScreen';
import ProfilesScreen from '../features/profiles/screens/ProfilesScreen';
import SettingsScreen from '../features/settings/screens/SettingsScreen';
import StartupFailureScreen from '../features/startup/screens/StartupFailureScreen';
import WizardScreen from '../features/wizard/screens/WizardScreen';

// The first entry of each map is the stack's initial screen.
export const APP_SCREENS = {
  [ROUTES.HISTORY]: HistoryScreen,
  [ROUTES.WIZARD]: WizardScreen,
  [ROUTES.PROPOSAL_DETAIL]: ProposalDetailScreen,
  [ROUTES.SIGNATURE]: SignatureScreen,
  [ROUTES.PDF_PREVIEW]: PdfPreviewScreen,
  [ROUTES.INSIGHTS]: InsightsScreen,
  [ROUTES.PROFILES]: ProfilesScreen,
  [ROUTES.PROFILE_EDIT]: ProfileEditScreen,
  [ROUTES.PAYWALL]: PaywallScreen,
  [ROUTES.TERMS_OF_USE]: TermsOfUseScreen,
  [ROUTES.PRIVACY_POLICY]: PrivacyPolicyScreen,
  [ROUTES.SETTINGS]: SettingsScreen,
  [ROUTES.SAVED_CLIENTS]: SavedClientsScreen,
  [ROUTES.SAVED_LINE_ITEMS]: SavedLineItemsScreen,
  [ROUTES.TEMPLATES]: TemplatesScreen,
  [ROUTES.BACKUP]: BackupScreen,
  [ROUTES.RESTORE]: RestoreScreen,
  [ROUTES.CSV_EXPORT]: CsvExportScreen,
};

/** What can be reached while the database cannot be opened. */
export const RECOVERY_SCREENS = {
  [ROUTES.STARTUP_FAILURE]: StartupFailureScreen,
  [ROUTES.RESTORE]: RestoreScreen,
};
