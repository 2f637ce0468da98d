import { Platform } from 'react-native';

// A toast's spring would otherwise update state outside `act`. `Animated` reads this when it loads.
jest.spyOn(Platform, 'isDisableAnimations', 'get').mockReturnValue(true);
