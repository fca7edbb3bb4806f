import {createReports} from './Reports';

export const reportsFeature = {services: {reports: createReports}};
