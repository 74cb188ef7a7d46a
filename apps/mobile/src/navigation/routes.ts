import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ContextKind } from '@venula/domain';

export type TabParamList = {
  Dashboard: undefined;
  Draws: undefined;
  Catalogue: undefined;
  Context: undefined;
  Settings: undefined;
};

/** A `labValueId` is the id of a catalogue value or of a custom value. */
export type RootParamList = {
  Welcome: undefined;
  SignIn: undefined;
  Register: undefined;
  PasswordReset: { email?: string } | undefined;
  VisitorCatalogue: undefined;
  Appearance: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  DrawDetail: { drawId: string };
  /** CustomValueEditor returns `createdCustomValueId` to the draw editor that opened it. */
  DrawEditor: { drawId?: string; createdCustomValueId?: string } | undefined;
  Trend: { labValueId: string };
  AllValues: undefined;
  Summary: { drawId: string };
  /** A null `categoryId` lists the user's custom values. */
  Category: { categoryId: string | null };
  LabValue: { labValueId: string };
  CustomValueEditor: { customValueId?: string; initialName?: string } | undefined;
  ContextEditor: { entryId?: string; initialKind?: ContextKind } | undefined;
  ImportReport: { source: 'photo' | 'pdf' };
  ImportPreviousApp: undefined;
  Profile: undefined;
  EmailVerification: undefined;
  Export: undefined;
  Privacy: undefined;
  About: undefined;
  DeleteAccount: undefined;
  RejectedEdits: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = StackScreenProps<RootParamList, Name>;
