export {
  categoryFormSchema,
  DELETE_CATEGORY,
  DELETE_DRAFT_PLACE,
  EDIT_CONFLICT_CODE,
  GET_LATEST_PLACE,
  LIST_CATEGORIES,
  LIST_DRAFT_PLACES,
  REORDER_CATEGORIES,
  SAVE_CATEGORY,
  SAVE_PLACE,
  type CategoryFormValues,
  type CategoryList,
  type DeleteDraftPlaceRequest,
  type EditVersion,
  type SaveCategoryRequest,
  type SavePlaceRequest,
} from './catalogContracts';
export { createSlug } from './createSlug';
export { isInNewZealand } from './getCoordinatesError';
export {
  countPostsAwaitingReview,
  GET_MODERATION_QUEUE,
  isAwaitingReview,
  LIST_EDITORS,
  MODERATE_POST,
  SET_USER_ROLE,
  SET_USER_SUSPENSION,
  type EditorList,
  type EditorSummary,
  type ModeratePostRequest,
  type ModerationQueue,
  type ReportedPost,
  type SetUserRoleRequest,
  type SetUserSuspensionRequest,
  type UserSummary,
} from './moderationContracts';
export { parseCoordinates } from './parseCoordinates';
export {
  createPlaceEdit,
  hasPlaceChanges,
  isPlaceFieldName,
  placeEditSchema,
  rebasePlaceEdit,
  type PlaceEdit,
  type PlaceFieldName,
} from './placeEdit';
export {
  MAX_PLACE_DESCRIPTION_LENGTH,
  MAX_PLACE_ITEM_COUNT,
  MAX_PLACE_NOTE_LENGTH,
  MAX_PLACE_SUMMARY_LENGTH,
  placeFormSchema,
  publishablePlaceFormSchema,
  type PhotoFormValues,
  type PlaceFormValues,
} from './placeForm';
export { convertFormToPlace, convertPlaceToForm, EMPTY_PLACE_FORM } from './placeFormConversion';
