export const sendReport = (session, report) =>
  session.queue.add({ id: `report/${report.kind}/${report.targetId}`, kind: 'report', payload: report });

export const reportSenders = { report: (session, report) => session.call('friends.report', report) };
