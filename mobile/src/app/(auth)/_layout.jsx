import SettingsScreen from "../(tabs)/settings";
import CreateCompanyScreen from "./createCompany";
import DeletionRequestScreen from "./deletionRequest";
import JoinScreen from "./join";
import PracticeListScreen from "./practiceList";
import SignInScreen from "./signIn";

export const signedOutScreens = { SignIn: SignInScreen };

/** For someone with no company, by route name. The first is where they land. */
export const unjoinedScreens = {
  Join: JoinScreen,
  CreateCompany: CreateCompanyScreen,
  PracticeList: PracticeListScreen,
  Settings: SettingsScreen,
};

/** For anyone who is signed in. */
export const accountScreens = {
  SignInAgain: SignInScreen,
  DeletionRequest: DeletionRequestScreen,
};
