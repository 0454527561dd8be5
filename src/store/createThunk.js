import { createAsyncThunk, miniSerializeError } from '@reduxjs/toolkit';
import { recordDataChange } from '../database/repositories/settingsRepository';

function serializeError(error) {
  return { ...miniSerializeError(error), details: error?.details };
}

/** `createAsyncThunk`, with an AppError's `details` kept on the rejection. */
export function createThunk(type, payloadCreator) {
  return createAsyncThunk(type, payloadCreator, { serializeError });
}

/** Returns what an operation needs from the device. */
function createOperationContext(services) {
  return {
    timestamp: services.getCurrentDate().toISOString(),
    deviceLocale: services.getDeviceLocale(),
    createId: services.createId,
    logoStorage: services.logoStorage,
  };
}

/** Returns a thunk that runs `operation(transaction, argument, context)` in one transaction. */
export function createTransactionThunk(type, operation) {
  return createThunk(type, (argument, { extra: services }) =>
    services.database.runTransaction(transaction =>
      operation(transaction, argument, createOperationContext(services)),
    ),
  );
}

/** A transaction thunk for a change that the user would miss in an earlier backup. */
export function createWriteThunk(type, operation) {
  return createTransactionThunk(
    type,
    async (transaction, argument, context) => {
      await recordDataChange(transaction, context.timestamp);
      return operation(transaction, argument, context);
    },
  );
}
