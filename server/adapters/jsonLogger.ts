import winston, { type Logger } from 'winston';

export function createJsonLogger(level: 'info' | 'warn' | 'error'): Logger {
  return winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });
}
