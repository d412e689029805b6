import { plainAnswer, type HttpHandler } from '../http';

export const serveSharedTrip: HttpHandler = async () => plainAnswer(404, 'Link disabled');
