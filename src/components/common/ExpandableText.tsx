import { useState } from 'react';
import { createExcerpt } from '../placeDetail/createExcerpt';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ExpandableTextProps {
  text: string;
  maxCollapsedLength: number;
}

/** The whole paragraph is the touch target of "Read more". */
export function ExpandableText({ text, maxCollapsedLength }: ExpandableTextProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = createExcerpt(text, maxCollapsedLength);
  if (excerpt === null) return <AppText>{text}</AppText>;

  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <AppText>
        {isExpanded ? text : excerpt}{' '}
        <AppText variant="item" color="primaryText">
          {isExpanded ? 'Show\u00a0less' : 'Read\u00a0more'}
        </AppText>
      </AppText>
    </Touchable>
  );
}
