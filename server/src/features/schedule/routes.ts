import { applicantRoutes, scheduleRoutes } from '@mendshift/contract/schedule';
import { serve } from '#platform/http/serve';
import { getApplicant } from './get-applicant';
import { getPosting } from './get-posting';
import { listApplicants, listPostingApplicants } from './list-applicants';
import { listPostings } from './list-postings';
import { listWorkingDays } from './list-working-days';
import { summarizeSchedule } from './summarize-schedule';

export const routes = [
  serve(scheduleRoutes.summarizeSchedule, summarizeSchedule),
  serve(scheduleRoutes.listWorkingDays, listWorkingDays),
  serve(scheduleRoutes.listPostings, listPostings),
  serve(scheduleRoutes.getPosting, getPosting),
  serve(applicantRoutes.listApplicants, listApplicants),
  serve(applicantRoutes.listPostingApplicants, listPostingApplicants),
  serve(applicantRoutes.getApplicant, getApplicant),
];
