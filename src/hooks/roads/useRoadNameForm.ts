import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** The server has the same limit. */
export const MAX_ROAD_NAME_LENGTH = 40;

const roadNameSchema = z.object({
  name: z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1)
    .max(MAX_ROAD_NAME_LENGTH),
});

export type RoadNameValues = z.infer<typeof roadNameSchema>;

export function useRoadNameForm(name = ''): UseFormReturn<RoadNameValues> {
  return useForm({ resolver: zodResolver(roadNameSchema), defaultValues: { name } });
}
