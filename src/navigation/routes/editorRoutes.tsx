export type EditorRoutes = { EditorOverview: undefined };

export const editorScreens = <></>;
