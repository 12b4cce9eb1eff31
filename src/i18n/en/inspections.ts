export const inspections = {
  views: { overdue: 'Overdue', submitted: 'Submitted' },
  inProgress: 'In progress',
  dueDate: 'due {{date}}',
  stopCount_one: '{{count}} stop',
  stopCount_other: '{{count}} stops',
  stopProgress_one: '{{completeStopCount}} of {{count}} stop',
  stopProgress_other: '{{completeStopCount}} of {{count}} stops',
  flagCount_one: '{{count}} flag',
  flagCount_other: '{{count}} flags',
  actions: {
    assign: 'Assign round',
    start: 'Start round',
    submit: 'Submit round',
    createTemplate: 'Create template',
    updateTemplate: 'Edit template',
    deleteTemplate: 'Delete template',
  },
};

export const inspectionsErrors = {};
