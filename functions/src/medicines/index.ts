import { defineAiCallable } from '../ai/aiCallable';
import { suggestMedicinesTask } from './suggestMedicinesTask';

export const suggestMedicines = defineAiCallable(suggestMedicinesTask);
