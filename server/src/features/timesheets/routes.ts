import { timesheetsRoutes } from '@mendshift/contract/timesheets';
import { serve } from '#platform/http/serve';
import { exportApprovedHours, totalApprovedHours } from './approved-hours';
import { decideTimesheet } from './decide-timesheet';
import { getTimesheet } from './get-timesheet';
import { listTimesheets } from './list-timesheets';
import { previewHours } from './preview-hours';
import { saveDraft } from './save-draft';
import { submitTimesheet } from './submit-timesheet';

export const routes = [
  serve(timesheetsRoutes.getTimesheet, getTimesheet),
  serve(timesheetsRoutes.previewHours, previewHours),
  serve(timesheetsRoutes.saveTimesheetDraft, saveDraft),
  serve(timesheetsRoutes.submitTimesheet, submitTimesheet),
  serve(timesheetsRoutes.listTimesheets, listTimesheets),
  serve(
    timesheetsRoutes.approveTimesheet,
    ({ params, body, caller }, services) =>
      decideTimesheet(
        { ...body, timesheetId: params.id, status: 'approved' },
        caller,
        services,
      ),
  ),
  serve(
    timesheetsRoutes.rejectTimesheet,
    ({ params, body, caller }, services) =>
      decideTimesheet(
        { ...body, timesheetId: params.id, status: 'rejected' },
        caller,
        services,
      ),
  ),
  serve(timesheetsRoutes.totalApprovedHours, totalApprovedHours),
  serve(timesheetsRoutes.exportApprovedHours, exportApprovedHours),
];
