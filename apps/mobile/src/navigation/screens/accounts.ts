import { RESET_PASSWORD_PATH } from '@freight-match/core';
import { ChangePasswordScreen } from '../../screens/account/ChangePasswordScreen';
import { CompanyScreen } from '../../screens/account/company/CompanyScreen';
import { CreditsScreen } from '../../screens/account/CreditsScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { EditDetailsScreen } from '../../screens/account/EditDetailsScreen';
import { NotificationSettingsScreen } from '../../screens/account/NotificationSettingsScreen';
import { PrivacyScreen } from '../../screens/account/PrivacyScreen';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { RoleSetupScreen } from '../../screens/auth/RoleSetupScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { ScreenEntry } from '../types';

export interface AccountsParams {
  SignIn: undefined;
  RoleSetup: undefined;
  ForgotPassword: undefined;
  ResetPassword: { token: string };
  EditDetails: undefined;
  ChangePassword: undefined;
  NotificationSettings: undefined;
  Company: undefined;
  Privacy: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
}

export const accountsScreens: ScreenEntry[] = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in', stage: 'signedOut' },
  { name: 'RoleSetup', component: RoleSetupScreen, path: 'welcome', stage: 'roleSetup' },
  {
    name: 'ForgotPassword',
    component: ForgotPasswordScreen,
    path: 'forgot-password',
    public: true,
  },
  {
    name: 'ResetPassword',
    component: ResetPasswordScreen,
    path: `${RESET_PASSWORD_PATH}/:token`,
    public: true,
  },
  { name: 'Profile', component: ProfileScreen, path: 'profile' },
  { name: 'EditDetails', component: EditDetailsScreen, path: 'profile/details' },
  { name: 'ChangePassword', component: ChangePasswordScreen, path: 'profile/password' },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    path: 'profile/notifications',
  },
  { name: 'Company', component: CompanyScreen, path: 'profile/team', role: 'cargo' },
  { name: 'Privacy', component: PrivacyScreen, path: 'privacy', public: true },
  { name: 'Credits', component: CreditsScreen, path: 'credits' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'profile/delete' },
];
