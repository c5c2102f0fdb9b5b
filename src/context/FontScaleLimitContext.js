import {createContext} from 'react';

export const FontScaleLimitContext = createContext(Infinity);
