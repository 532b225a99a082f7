export type PaneSource = {kind: 'live'} | {kind: 'study'; studyId: string};
