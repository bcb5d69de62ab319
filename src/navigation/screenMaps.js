import AcceptInvitationScreen from '../screens/auth/AcceptInvitationScreen';
import CreateAccountScreen from '../screens/auth/CreateAccountScreen';
import ForgotPasswordScreen from '../screens/auth/ForgotPasswordScreen';
import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import AddParticipantScreen from '../screens/coordinator/AddParticipantScreen';
import BookScheduleScreen from '../screens/coordinator/BookScheduleScreen';
import CoordinatorHomeScreen from '../screens/coordinator/CoordinatorHomeScreen';
import DocumentAudienceScreen from '../screens/coordinator/DocumentAudienceScreen';
import DocumentDetailScreen from '../screens/coordinator/DocumentDetailScreen';
import DocumentEditorScreen from '../screens/coordinator/DocumentEditorScreen';
import DocumentPreviewScreen from '../screens/coordinator/DocumentPreviewScreen';
import DocumentUploadScreen from '../screens/coordinator/DocumentUploadScreen';
import DocumentVersionScreen from '../screens/coordinator/DocumentVersionScreen';
import FaqEditorScreen from '../screens/coordinator/FaqEditorScreen';
import HistoryScreen from '../screens/coordinator/HistoryScreen';
import ParticipantDetailScreen from '../screens/coordinator/ParticipantDetailScreen';
import ProtocolScheduleScreen from '../screens/coordinator/ProtocolScheduleScreen';
import StudyEditorScreen from '../screens/coordinator/StudyEditorScreen';
import TeamScreen from '../screens/coordinator/TeamScreen';
import TemplateEditorScreen from '../screens/coordinator/TemplateEditorScreen';
import VisitEditorScreen from '../screens/coordinator/VisitEditorScreen';
import CalendarSyncScreen from '../screens/participant/CalendarSyncScreen';
import DiaryEntryScreen from '../screens/participant/DiaryEntryScreen';
import DiaryScreen from '../screens/participant/DiaryScreen';
import DiaryShareScreen from '../screens/participant/DiaryShareScreen';
import DocumentViewerScreen from '../screens/participant/DocumentViewerScreen';
import JoinStudyScreen from '../screens/participant/JoinStudyScreen';
import OtherAccountNotificationScreen from '../screens/participant/OtherAccountNotificationScreen';
import ParticipationEndedScreen from '../screens/participant/ParticipationEndedScreen';
import StudyContactsScreen from '../screens/participant/StudyContactsScreen';
import TrialCardScreen from '../screens/participant/TrialCardScreen';
import VisitDetailScreen from '../screens/participant/VisitDetailScreen';
import ChangePasswordScreen from '../screens/settings/ChangePasswordScreen';
import DeleteAccountScreen from '../screens/settings/DeleteAccountScreen';
import LicencesScreen from '../screens/settings/LicencesScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import RedeemInvitationScreen from '../screens/settings/RedeemInvitationScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import ParticipantTabs from './ParticipantTabs';
import StudyTabs from './StudyTabs';

// Each map holds components by route name. Its first route opens first.

export const AUTH_SCREENS = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  CreateAccount: CreateAccountScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  AcceptInvitation: AcceptInvitationScreen,
};

const ACCOUNT_SCREENS = {
  Settings: SettingsScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  Privacy: PrivacyScreen,
  Licences: LicencesScreen,
  RedeemInvitation: RedeemInvitationScreen,
  OtherAccountNotification: OtherAccountNotificationScreen,
};

const PARTICIPANT_ACCOUNT_SCREENS = {
  JoinStudy: JoinStudyScreen,
  Diary: DiaryScreen,
  DiaryEntry: DiaryEntryScreen,
  DiaryShare: DiaryShareScreen,
  ...ACCOUNT_SCREENS,
};

/** The keys are the results of getAccountPhase. */
export const SCREENS_BY_PHASE = {
  coordinator: {
    CoordinatorHome: CoordinatorHomeScreen,
    StudyTabs,
    StudyEditor: StudyEditorScreen,
    AddParticipant: AddParticipantScreen,
    ParticipantDetail: ParticipantDetailScreen,
    VisitEditor: VisitEditorScreen,
    ProtocolSchedule: ProtocolScheduleScreen,
    TemplateEditor: TemplateEditorScreen,
    BookSchedule: BookScheduleScreen,
    Team: TeamScreen,
    History: HistoryScreen,
    DocumentUpload: DocumentUploadScreen,
    DocumentDetail: DocumentDetailScreen,
    DocumentEditor: DocumentEditorScreen,
    DocumentVersion: DocumentVersionScreen,
    DocumentAudience: DocumentAudienceScreen,
    DocumentPreview: DocumentPreviewScreen,
    FaqEditor: FaqEditorScreen,
    ...ACCOUNT_SCREENS,
  },
  unenrolled: PARTICIPANT_ACCOUNT_SCREENS,
  enrolled: {
    ParticipantTabs,
    VisitDetail: VisitDetailScreen,
    StudyContacts: StudyContactsScreen,
    TrialCard: TrialCardScreen,
    CalendarSync: CalendarSyncScreen,
    DocumentViewer: DocumentViewerScreen,
    ...PARTICIPANT_ACCOUNT_SCREENS,
  },
  withdrawn: {
    ParticipationEnded: ParticipationEndedScreen,
    ...PARTICIPANT_ACCOUNT_SCREENS,
  },
};
