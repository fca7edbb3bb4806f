import {createReports} from './Reports';

export const reportsSubject = {services: {reports: createReports}};
