export type FilePicker = object;
