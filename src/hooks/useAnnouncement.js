import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {selectIsMicrophoneOpen} from '../store/draft/draftSelectors';

/**
 * Has VoiceOver read `text` once for each value of `trigger`. While the microphone is open the
 * announcement waits, because it would be transcribed into the message.
 */
export function useAnnouncement(text, trigger = text) {
  const {screenReader} = useServices();
  const isMicrophoneOpen = useSelector(selectIsMicrophoneOpen);
  const announcedTriggerRef = useRef(null);

  useEffect(() => {
    if (!isMicrophoneOpen && announcedTriggerRef.current !== trigger) {
      announcedTriggerRef.current = trigger;
      if (text) {
        screenReader.announceText(text);
      }
    }
  }, [isMicrophoneOpen, screenReader, text, trigger]);
}
