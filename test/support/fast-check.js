import * as fc from 'fast-check';

// A fixed seed keeps property tests reproducible. PROPERTY_SEED explores other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270108) });
