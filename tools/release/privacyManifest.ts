/** The reasons for which the linked libraries call Apple's restricted APIs. */
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};
const ACCOUNT_DATA_TYPES = ['EmailAddress', 'Name', 'OtherUserContent', 'PhotosorVideos', 'UserID'];

function describeDataType(dataType: string, isLinkedToUser: boolean) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

/** The content of PrivacyInfo.xcprivacy. It must agree with `getPrivacyPolicy`. */
export const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: [
    ...ACCOUNT_DATA_TYPES.map((dataType) => describeDataType(dataType, true)),
    describeDataType('CrashData', false),
  ],
};
