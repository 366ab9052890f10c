// The app's kit, sized for a mouse and a keyboard.
export { Action, IconAction } from './Action.jsx';
export { Checkbox, Input, SearchInput, Select } from './Controls.jsx';
export { Dialog } from './Dialog.jsx';
export { ConfirmDialog, FormDialog } from './FormDialog.jsx';
export { LanguageFields, LanguageMarks } from './Languages.jsx';
export { Loaded } from './Loaded.jsx';
export { ManySelect } from './ManySelect.jsx';
export { Fact, Fields, Page, Pane, Panel, Section } from './Page.jsx';
export { PagedTable } from './PagedTable.jsx';
export { LinkAction, PageLink, TextLink } from './PageLink.jsx';
export { Picker } from './Picker.jsx';
export { PicturesField, Thumbnail, ThumbnailField } from './Pictures.jsx';
export { SendAction } from './SendAction.jsx';
export { Cell, Table } from './Table.jsx';
export { Tabs } from './Tabs.jsx';
