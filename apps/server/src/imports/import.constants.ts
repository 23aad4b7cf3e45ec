export const MAX_AUDIO_FILE_BYTES = 500 * 1024 * 1024;
export const MAX_TEXT_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_DURATION_MS = 4 * 3_600_000;

export const AUDIO_EXTENSIONS = ['.m4a', '.mp3', '.wav', '.flac', '.ogg', '.oga', '.opus', '.webm'];
export const TEXT_EXTENSIONS = ['.vtt', '.srt', '.txt'];
