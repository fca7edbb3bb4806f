import {createContext} from 'react';

/** The device, for the parts of the frame that also work while no lab is open. Screens use their lab's. */
export const DeviceContext = createContext(null);
