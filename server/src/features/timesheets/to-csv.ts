import type { Language, LocalMoment } from '@mendshift/contract/core';
import type { Timesheet } from '@mendshift/contract/timesheets';
import { stringify } from 'csv-stringify/sync';
import { translator } from '#locales';

const dateAndTime = ({ date, time }: LocalMoment): string => `${date} ${time}`;

/** Written for spreadsheets: marked as UTF-8, with plain numbers and dates, and no text that could run as a formula. */
export function toCsv(sheets: Timesheet[], language: Language): string {
  const t = translator(language);
  const columns: [
    heading: string,
    cell: (sheet: Timesheet) => string | number | undefined,
  ][] = [
    [t('timesheets.csv.date'), ({ day }) => day.date],
    [t('timesheets.csv.facility'), ({ day }) => day.facilityName],
    [t('timesheets.csv.clinician'), ({ day }) => day.clinicianName],
    [t('timesheets.csv.discipline'), ({ day }) => day.discipline],
    [
      t('timesheets.csv.specialty'),
      ({ day }) => t(`specialties.${day.specialty}`),
    ],
    [t('timesheets.csv.clockIn'), (sheet) => dateAndTime(sheet.localClockIn)],
    [t('timesheets.csv.clockOut'), (sheet) => dateAndTime(sheet.localClockOut)],
    [t('timesheets.csv.timeZone'), ({ day }) => day.timeZone],
    [t('timesheets.csv.break'), (sheet) => sheet.breakMin],
    [t('timesheets.csv.hours'), (sheet) => sheet.hours.toFixed(2)],
    [t('timesheets.csv.rate'), ({ day }) => day.hourlyRate.toFixed(2)],
    [t('timesheets.csv.pay'), (sheet) => sheet.pay.toFixed(2)],
    [t('timesheets.csv.approvedOn'), (sheet) => sheet.decidedAt?.date],
    [t('timesheets.csv.notes'), (sheet) => sheet.notes],
  ];
  const headings = columns.map(([heading]) => heading);
  const rows = sheets.map((sheet) => columns.map(([, cell]) => cell(sheet)));
  return stringify([headings, ...rows], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: '\n',
    escape_formulas: true,
  });
}
