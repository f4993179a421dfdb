import {
  applicationRoutes,
  bookingRoutes,
  myShiftsRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import { serve } from '#platform/http/serve';
import { answer } from './bookings/answer';
import { markNoShow, undoNoShow } from './bookings/no-show';
import { callOut, callOutDay, release } from './bookings/step-out';
import { accept } from './hiring/accept';
import { apply } from './hiring/apply';
import { offer, reject, shortlist } from './hiring/decide';
import { decline, withdraw } from './hiring/step-back';
import { getMyApplication } from './my-shifts/application-detail';
import { listMyApplications } from './my-shifts/applications';
import { getBooking, listMyBookings } from './my-shifts/bookings';
import { summarizeMyShifts } from './my-shifts/summary';
import { cancelShift } from './postings/cancel-shift';
import { editShift } from './postings/edit-shift';
import { repostDay, repostRest } from './postings/repost';
import { loadApplication } from './steps';

export const routes = [
  serve(applicationRoutes.apply, apply),
  serve(applicationRoutes.getApplication, ({ params, caller }, { db }) =>
    loadApplication(db, params.id, caller),
  ),
  serve(applicationRoutes.shortlist, shortlist),
  serve(applicationRoutes.offer, offer),
  serve(applicationRoutes.reject, reject),
  serve(applicationRoutes.accept, accept),
  serve(applicationRoutes.decline, decline),
  serve(applicationRoutes.withdraw, withdraw),
  serve(applicationRoutes.callOut, callOut),
  serve(applicationRoutes.release, release),

  serve(bookingRoutes.getBooking, getBooking),
  serve(bookingRoutes.answer, answer),
  serve(bookingRoutes.callOutDay, callOutDay),
  serve(bookingRoutes.markNoShow, markNoShow),
  serve(bookingRoutes.undoNoShow, undoNoShow),

  serve(postingChangeRoutes.editShift, editShift),
  serve(postingChangeRoutes.cancelShift, cancelShift),
  serve(postingChangeRoutes.repostDay, repostDay),
  serve(postingChangeRoutes.repostRest, repostRest),

  serve(myShiftsRoutes.summarizeMyShifts, summarizeMyShifts),
  serve(myShiftsRoutes.listMyApplications, listMyApplications),
  serve(myShiftsRoutes.getMyApplication, getMyApplication),
  serve(myShiftsRoutes.listMyBookings, listMyBookings),
];
