export const MIN_RECORDING_MS = 500;
export const MAX_RECORDING_MS = 30_000;
export const MAX_PHOTO_EDGE_PX = 1600;
export const MAX_MEDIA_BYTES = { voice: 2 * 1024 * 1024, receipt: 4 * 1024 * 1024 };
export const MAX_AI_CATEGORY_COUNT = 500;
export const MAX_JOB_ATTEMPT_COUNT = 3;

export const ADVISOR_MONTH_COUNT = 6;
export const MAX_QUESTION_LENGTH = 2000;
export const MAX_ANSWER_LENGTH = 8000;
/** The number of earlier questions and answers that a request repeats. */
export const MAX_HISTORY_LENGTH = 8;

export const FREE_MONTHLY_ENTRY_COUNT = 20;
export const MAX_DAILY_CALL_COUNT = 200;
