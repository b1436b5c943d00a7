"""The app mirrors these in src/entities/stop-list/model/limits.ts."""

MAX_STOP_COUNT = 200
MAX_LIST_COUNT = 1000
MAX_NAME_LENGTH = 60
MAX_STOP_TEXT_LENGTH = 300
MAX_NOTE_LENGTH = 500
MAX_SKIP_REASON_LENGTH = 200
